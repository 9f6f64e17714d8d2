import axios from 'axios';
import { useEffect, useState } from 'react';
import { API_PROXY_PATH, DEV_STATUS_PATH, type DevStatus } from '../../devApi';

async function fetchStatusText(): Promise<string> {
  try {
    const { data } = await axios.get<DevStatus>(API_PROXY_PATH + DEV_STATUS_PATH);
    return data.isAssistantRuleBased
      ? 'Suggestions come from a rule-based stand-in, not an AI model. To use a model, see .env.example.'
      : 'Suggestions come from the configured AI model.';
  } catch {
    return 'The development API is not answering.';
  }
}

export function AssistantStatus() {
  const [statusText, setStatusText] = useState('');

  useEffect(() => {
    void fetchStatusText().then(setStatusText);
  }, []);

  return <p className="row">{statusText}</p>;
}
